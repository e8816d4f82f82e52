import { createContext, use, useState, type ContextType, type ReactNode } from 'react';

import { Dialog, KeepClearContext } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface Offer {
  text: string;
  keepClear: ContextType<typeof KeepClearContext>;
}

const OfferContext = createContext<(offer: Offer) => void>(() => undefined);

/** Shows a text for the user to copy, when neither the share sheet nor the clipboard took it. */
export function useCopyByHand(): (text: string) => void {
  const offer = use(OfferContext);
  const keepClear = use(KeepClearContext);
  return (text) => offer({ text, keepClear });
}

export function CopyByHandProvider({ children }: { children: ReactNode }): ReactNode {
  const [offer, setOffer] = useState<Offer | null>(null);
  return (
    <OfferContext value={setOffer}>
      {children}
      {offer && (
        <KeepClearContext value={offer.keepClear}>
          <Dialog title="Copy the link" onClose={() => setOffer(null)}>
            <Text color="quiet">It couldn’t be shared or copied for you. Copy it from here.</Text>
            <TextField
              label="Text to share"
              value={offer.text}
              multiline
              autoFocus
              selectTextOnFocus
              inputMode="none"
            />
          </Dialog>
        </KeepClearContext>
      )}
    </OfferContext>
  );
}
