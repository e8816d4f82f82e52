import { useRef, useState } from 'react';

import { countByKind } from '@/core/count-by-kind';
import { readFile, type FileContent } from '@/core/files/read-file';
import { messageFor } from '@/core/refusal';
import type { Trail } from '@/core/trail';
import { restore, type RestoreOutcome } from '@/data/library/backup';
import { useServices } from '@/hooks/services';
import { useOneAtATime } from '@/ui/press-guards';
import { showToast, showWriteFailure } from '@/ui/toast';

type Stage =
  | { name: 'start' | 'reading' }
  | { name: 'refused'; fileName?: string; message: string }
  | { name: 'preview' | 'saving'; fileName: string; content: FileContent }
  | { name: 'imported'; trails: Trail[] }
  | { name: 'restored'; outcome: RestoreOutcome };

interface Import {
  stage: Stage;
  choose: () => void;
  save: () => void;
}

const UNREADABLE = "The file couldn't be read. If it is stored online, download it and try again.";

export function useImport(): Import {
  const services = useServices();
  const [stage, setStage] = useState<Stage>({ name: 'start' });
  // A press can arrive after the write and before the render that takes the button away.
  const saved = useRef<FileContent>(null);

  const choose = useOneAtATime(async () => {
    let fileName: string | undefined;
    try {
      const file = await services.sharing.pickFile();
      if (!file) return;
      fileName = file.name;
      setStage({ name: 'reading' });
      setStage({ name: 'preview', fileName, content: await readFile(file) });
    } catch (error) {
      setStage({ name: 'refused', fileName, message: messageFor(error, UNREADABLE) });
    }
  });

  async function store(content: FileContent): Promise<Stage> {
    if (content.kind === 'backup') {
      return { name: 'restored', outcome: await restore(services, content.backup) };
    }
    const trails = await services.trails.createAll(content.trails);
    showToast(`Imported ${countByKind(content.trails.flatMap(({ items }) => items))}`);
    return { name: 'imported', trails };
  }

  async function save(): Promise<void> {
    if (stage.name !== 'preview' || saved.current === stage.content) return;
    saved.current = stage.content;
    setStage({ ...stage, name: 'saving' });
    try {
      setStage(await store(stage.content));
      // Files hold only ids. Titles that can't be fetched now come with the next upkeep.
      services.upkeep.refresh().catch(() => undefined);
    } catch (error) {
      saved.current = null;
      setStage(stage);
      showWriteFailure(error);
    }
  }

  return { stage, choose, save };
}
