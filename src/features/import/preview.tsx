import type { ReactNode } from 'react';

import type { FileContent } from '@/core/files/read-file';
import { countOf } from '@/core/format';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { WithButtons } from '@/ui/with-buttons';

import { BackupPreview } from './backup-preview';
import { TrailsPreview } from './trails-preview';

interface PreviewProps {
  fileName: string;
  content: FileContent;
  isSaving: boolean;
  onSave: () => void;
  onChoose: () => void;
}

/** Null where there is nothing to save. */
function saveLabel(content: FileContent): string | null {
  if (content.kind === 'backup') return 'Restore';
  const count = content.trails.length;
  if (count === 0) return null;
  return count === 1 ? 'Save as a Trail' : `Save as ${countOf(count, 'Trail')}`;
}

export function Preview({
  fileName,
  content,
  isSaving,
  onSave,
  onChoose,
}: PreviewProps): ReactNode {
  const label = saveLabel(content);
  const buttons = (
    <ButtonRow>
      <Button
        label={label ? 'Change file' : 'Choose another file'}
        kind={label ? 'secondary' : 'primary'}
        disabled={isSaving}
        onPress={onChoose}
      />
      {label && <Button label={label} kind="primary" busy={isSaving} onPress={onSave} />}
    </ButtonRow>
  );
  return (
    <WithButtons buttons={buttons}>
      {content.kind === 'backup' ? (
        <BackupPreview backup={content.backup} />
      ) : (
        <TrailsPreview fileName={fileName} plan={content} />
      )}
    </WithButtons>
  );
}
