import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/i18n';
import type {
  Checklist,
  ChecklistItemUpdate,
} from '../../services/api/generatedApi';
import { Icon } from '../content/Icon';
import { ListRow } from '../controls/ListRow';
import { TextButton } from '../controls/TextButton';
import { TravellerTick } from './TravellerTick';
import { listShortNames } from './shortNames';
import type { ChecklistItem } from './useChecklistTicks';

/** A larger party's names are collapsed at first. */
const MAX_EXPANDED_TRAVELLER_COUNT = 8;

interface PartyItemRowProps {
  item: ChecklistItem;
  travellers: Checklist['travellers'];
  disabled: boolean;
  onUpdate: (update: ChecklistItemUpdate) => void;
}

export function PartyItemRow({
  item,
  travellers,
  disabled,
  onUpdate,
}: PartyItemRowProps): ReactNode {
  const { text, isCompleted, completedTravellerIds } = item;
  const isCollapsible = travellers.length > MAX_EXPANDED_TRAVELLER_COUNT;
  const [isExpanded, setIsExpanded] = useState(false);
  const completedCount = completedTravellerIds.length;
  const shortNames = listShortNames(travellers.map(({ name }) => name));

  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={isCompleted || (completedCount > 0 && 'mixed')}
        title={text}
        subtitle={
          isCompleted
            ? t('checklist.everyoneHasIt')
            : t('checklist.travellerProgress', {
                completedCount,
                travellerCount: travellers.length,
              })
        }
        disabled={disabled}
        trailing={
          <Icon
            name={isCompleted ? 'checkbox' : 'square-outline'}
            size={24}
            color={isCompleted ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => onUpdate({ text, isCompleted: !isCompleted })}
      />
      {(isExpanded || !isCollapsible) && (
        <View style={styles.names}>
          {travellers.map(({ id, name }, index) => {
            const isTicked = completedTravellerIds.includes(id);
            return (
              <TravellerTick
                key={id}
                name={shortNames[index] ?? name}
                accessibilityLabel={t('checklist.travellerItemLabel', {
                  item: text,
                  name,
                })}
                isTicked={isTicked}
                disabled={disabled}
                onPress={() =>
                  onUpdate({ text, isCompleted: !isTicked, travellerId: id })
                }
              />
            );
          })}
        </View>
      )}
      {isCollapsible && (
        <View style={styles.toggle}>
          <TextButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded ? t('checklist.hideNames') : t('checklist.showNames')
            }
            accessibilityLabel={
              isExpanded
                ? t('checklist.hideNamesLabel', { item: text })
                : t('checklist.showNamesLabel', { item: text })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 14,
    paddingBottom: 8,
  },
  toggle: {
    alignItems: 'flex-start',
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 14,
  },
});
