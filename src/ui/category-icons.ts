import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import Plane from 'lucide-react-native/icons/plane';
import Radio from 'lucide-react-native/icons/radio';
import Ticket from 'lucide-react-native/icons/ticket';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Category } from '@/core/filters';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  travel: Plane,
  food: Utensils,
  events: Ticket,
  sports: Trophy,
  music: Music,
  nature: Trees,
  live: Radio,
};
