import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_TABLE } from '@/core/categories';
import { CATEGORIES, toggleCategory, type Category } from '@/core/filters';
import { CATEGORY_ICONS } from '@/ui/category-icons';
import { Chip } from '@/ui/chip';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import type { Choices } from './choices';

interface GroupProps {
  label: string;
  role: 'group' | 'radiogroup';
  /** A button beside the label, where more chips can't push it out of sight. */
  action?: ReactNode;
  children: ReactNode;
}

function Group({ label, role, action, children }: GroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        {action}
      </View>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface FieldProps<T> {
  value: T;
  onChange: (value: T) => void;
}

export function CategoryChips({ value, onChange }: FieldProps<Category[]>): ReactNode {
  return (
    <Group label="Categories" role="group">
      <Chip
        label="All"
        role="checkbox"
        checked={value.length === 0}
        onPress={() => onChange(toggleCategory(value, 'all'))}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_TABLE[category].label}
          icon={CATEGORY_ICONS[category]}
          role="checkbox"
          checked={value.includes(category)}
          onPress={() => onChange(toggleCategory(value, category))}
        />
      ))}
    </Group>
  );
}

interface ChoiceChipsProps<T> extends FieldProps<T>, Pick<GroupProps, 'label' | 'action'> {
  choices: Choices<T>;
}

export function ChoiceChips<T>(props: ChoiceChipsProps<T>): ReactNode {
  return (
    <Group label={props.label} role="radiogroup" action={props.action}>
      {props.choices.map(([value, label]) => (
        <Chip
          key={label}
          label={label}
          role="radio"
          checked={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
