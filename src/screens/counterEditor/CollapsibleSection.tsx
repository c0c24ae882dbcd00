import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { type RowContentProps, RowLayout } from '../../components/RowLayout';
import { SPACING } from '../../theme/tokens';
import type { FormLayout, SectionName } from './useFormLayout';

const SUMMARY_SEPARATOR = ' · ';

interface Props extends Pick<RowContentProps, 'icon' | 'title' | 'value'> {
  sectionName: SectionName;
  layout: FormLayout;
  /** What is set in the section. Like `value`, it shows while the section is collapsed. */
  summaries: (string | false)[];
  children: ReactNode;
}

/** A row that expands in place, so that one Save covers every field. */
export function CollapsibleSection({
  sectionName,
  layout,
  icon,
  title,
  value,
  summaries,
  children,
}: Props): ReactElement {
  const isExpanded = layout.expandedSections[sectionName] ?? false;
  const subtitle =
    summaries.filter(Boolean).join(SUMMARY_SEPARATOR) || undefined;

  return (
    <View ref={layout.registerView(sectionName)}>
      <RowLayout
        icon={icon}
        title={title}
        {...(isExpanded ? null : { subtitle, value })}
        pressableProps={{
          role: 'button',
          'aria-label': title,
          'aria-valuetext': subtitle ?? value,
          'aria-expanded': isExpanded,
          onPress: () => layout.toggleSection(sectionName),
        }}
      >
        <View style={styles.chevron}>
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            size={18}
            color="textMuted"
          />
        </View>
      </RowLayout>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { marginStart: -SPACING.small },
});
