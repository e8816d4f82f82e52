import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { trailFile } from '@/core/files/trail-file';
import { countOf } from '@/core/format';
import { SAFE_MESSAGE_LENGTH } from '@/core/links/limits';
import { sharedText, withoutNotes } from '@/core/links/shared-text';
import type { TrailDraft } from '@/core/trail-draft';
import { useServices } from '@/hooks/services';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CheckRow } from '@/ui/check-row';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { useShareText } from '@/widgets/share';

function warningFor(message: string | null): string | null {
  const advice = 'A file arrives whole, and opens with Import on the Trails tab.';
  if (!message) return `This Trail is too large for a link, which holds 64 kB. ${advice}`;
  if (message.length <= SAFE_MESSAGE_LENGTH) return null;
  const length = countOf(message.length, 'character');
  const safe = SAFE_MESSAGE_LENGTH.toLocaleString('en-US');
  return `As a link this takes ${length}, and some messaging apps cut at ${safe}. ${advice}`;
}

interface ShareTrailDialogProps {
  trail: TrailDraft;
  onClose: () => void;
}

export function ShareTrailDialog({ trail, onClose }: ShareTrailDialogProps): ReactNode {
  const { sharing, webUrl } = useServices();
  const shareText = useShareText();
  const [withNotes, setWithNotes] = useState(false);
  const shared = useMemo(() => (withNotes ? trail : withoutNotes(trail)), [trail, withNotes]);
  const message = useMemo(
    () => sharedText({ kind: 'trail', trail: shared }, webUrl),
    [shared, webUrl],
  );
  const warning = warningFor(message);
  const noteCount = trail.items.filter((item) => item.note).length;

  function shareFile(): void {
    sharing
      .shareFile(trailFile(shared))
      .then(onClose, () => showToast("Couldn't share the file. Try again."));
  }

  // The dialog closes last, since iOS drops a share sheet presented from one that is leaving.
  const footer = (
    <ButtonRow>
      <Button
        label="Share as a file"
        icon={FileUp}
        kind={warning ? 'primary' : 'secondary'}
        onPress={shareFile}
      />
      {message !== null && (
        <Button
          label="Share link"
          icon={Link}
          kind={warning ? 'secondary' : 'primary'}
          onPress={() => shareText(message).then(onClose)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Dialog title={`Share “${trail.name}”`} flush footer={footer} onClose={onClose}>
      <Text color="quiet" style={styles.words}>
        {`Whoever gets it can watch it and save a copy, with no account${webUrl ? ' or app' : ', in this app'}. Changes that you make later don’t reach them.`}
      </Text>
      {noteCount > 0 && (
        <CheckRow
          title="Include my notes"
          detail={countOf(noteCount, 'note')}
          icon={StickyNote}
          checked={withNotes}
          onChange={setWithNotes}
        />
      )}
      {warning && <Notice icon={TriangleAlert} message={warning} style={styles.words} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  words: { marginHorizontal: space.lg, marginBottom: space.sm },
});
