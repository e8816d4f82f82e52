import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';

import { countOf } from '@/core/format';
import type { Trail } from '@/core/trail';
import { useTrails } from '@/hooks/use-trails';
import { Dialog } from '@/ui/dialog';
import { Icon } from '@/ui/icon';
import { useOnce } from '@/ui/press-guards';
import { usePrompt } from '@/ui/prompt';
import { Row } from '@/ui/row';
import { Thumbnail } from '@/ui/thumbnail';
import { showWriteFailure } from '@/ui/toast';

const COVER_WIDTH = 72;

interface TrailPickerProps {
  title: string;
  /** Trails that hold the item already. */
  tickedIds?: readonly string[];
  /** A Trail to leave out. */
  exceptId?: string;
  onPick: (trail: Trail) => Promise<unknown>;
  onCreate: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Chooses a Trail, or names a new one. */
export function TrailPicker(props: TrailPickerProps): ReactNode {
  const { title, tickedIds = [], exceptId, onPick, onCreate, onClose } = props;
  const trails = useTrails().data?.filter(({ id }) => id !== exceptId) ?? [];
  const [isNaming, setIsNaming] = useState(false);
  const naming = usePrompt({
    label: 'Trail name',
    submitLabel: 'Save',
    onSubmit: onCreate,
    onClose,
  });
  const pick = useOnce((trail: Trail) => onPick(trail).finally(onClose), showWriteFailure);

  if (isNaming) {
    return (
      <Dialog title="New Trail" onClose={naming.requestClose}>
        {naming.form}
      </Dialog>
    );
  }
  return (
    <Dialog title={title} flush onClose={onClose}>
      <Row
        title="New"
        leading={<Thumbnail icon={Plus} accented width={COVER_WIDTH} />}
        onPress={() => setIsNaming(true)}
      />
      {trails.map((trail) => (
        <Row
          key={trail.id}
          title={trail.name}
          detail={countOf(trail.itemCount, 'item')}
          leading={<Thumbnail url={trail.coverUrl} icon={Route} width={COVER_WIDTH} />}
          trailing={tickedIds.includes(trail.id) && <Icon of={Check} color="accent" />}
          onPress={() => pick(trail)}
        />
      ))}
    </Dialog>
  );
}
