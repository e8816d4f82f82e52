import type { LucideIcon } from 'lucide-react-native';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Row } from './row';

interface CheckRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ checked, onChange, ...props }: CheckRowProps): ReactNode {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Icon
          of={checked ? SquareCheck : Square}
          size={24}
          color={checked ? 'accent' : 'outline'}
        />
      }
    />
  );
}
