import { useState, type ReactNode } from 'react';
import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Stepper } from '../../../components/controls/Stepper';
import { Touchable } from '../../../components/controls/Touchable';
import { QueryView } from '../../../components/feedback/QueryView';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  api,
  type EditableTier,
  type Hotel,
} from '../../../services/api/generatedApi';
import { formatCount, joinDetails } from '../../../utils/text';
import { HotelPicker } from '../hotels/HotelPicker';
import { HotelThumbnail } from '../hotels/HotelThumbnail';

type Stays = EditableTier['stays'];

interface StaysSheetProps {
  tierLabel: string;
  tripNightCount: number;
  stays: Stays;
  onChange: (stays: Stays) => void;
  onClose: () => void;
}

function countNights(stays: Stays): number {
  return sumBy(stays, ({ nightCount }) => nightCount);
}

function describeNights(firstNight: number, nightCount: number): string {
  return nightCount === 1
    ? `Night ${firstNight}`
    : `Nights ${firstNight} to ${firstNight + nightCount - 1}`;
}

export function StaysSheet({
  tierLabel,
  tripNightCount,
  stays,
  onChange,
  onClose,
}: StaysSheetProps): ReactNode {
  const query = useQuery(api.endpoints.listHotels, undefined);
  // The stay whose hotel is being chosen; `stays.length` for a new one.
  const [pickingIndex, setPickingIndex] = useState(
    stays.length === 0 ? 0 : undefined,
  );
  const freeNightCount = tripNightCount - countNights(stays);

  function changeStay(index: number, changes: Partial<Stays[number]>): void {
    onChange(
      stays.map((stay, stayIndex) =>
        stayIndex === index ? { ...stay, ...changes } : stay,
      ),
    );
  }

  function chooseHotel(index: number, hotelId: string): void {
    if (index < stays.length) changeStay(index, { hotelId });
    else onChange([...stays, { hotelId, nightCount: 1 }]);
    setPickingIndex(undefined);
  }

  return (
    <Sheet title={`${tierLabel} hotels`} onClose={onClose}>
      <QueryView inline query={query} skeletonHeights={[64, 64, 64]}>
        {({ items: hotels }) =>
          pickingIndex === undefined ? (
            <Column gap={12}>
              <Text color="textSecondary">
                {`In the order of the trip. ${countNights(stays)} of ${formatCount(tripNightCount, 'night')} chosen.`}
              </Text>
              {stays.map(({ hotelId, nightCount }, index) => (
                <StayCard
                  key={index}
                  hotel={hotels.find(({ id }) => id === hotelId)}
                  nightsLabel={describeNights(
                    countNights(stays.slice(0, index)) + 1,
                    nightCount,
                  )}
                  onChangeHotel={() => setPickingIndex(index)}
                  onRemove={() =>
                    onChange(
                      stays.filter((_stay, stayIndex) => stayIndex !== index),
                    )
                  }
                >
                  <Stepper
                    label="Nights"
                    value={nightCount}
                    min={1}
                    max={nightCount + freeNightCount}
                    onChange={(newCount) =>
                      changeStay(index, { nightCount: newCount })
                    }
                  />
                </StayCard>
              ))}
              {freeNightCount > 0 && (
                <Row>
                  <Button
                    compact
                    variant="tonal"
                    icon="add"
                    label="Add a hotel"
                    onPress={() => setPickingIndex(stays.length)}
                  />
                </Row>
              )}
              <Button label="Done" onPress={onClose} />
            </Column>
          ) : (
            <HotelPicker
              hotels={hotels}
              selectedId={stays[pickingIndex]?.hotelId}
              prompt={`Choose the hotel from night ${countNights(stays.slice(0, pickingIndex)) + 1}.`}
              onSelect={({ id }) => chooseHotel(pickingIndex, id)}
              onCancel={
                stays.length === 0 ? onClose : () => setPickingIndex(undefined)
              }
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

interface StayCardProps {
  /** Undefined until the list has a hotel that was just saved, or after its deletion. */
  hotel: Hotel | undefined;
  nightsLabel: string;
  onChangeHotel: () => void;
  onRemove: () => void;
  children: ReactNode;
}

function StayCard({
  hotel,
  nightsLabel,
  onChangeHotel,
  onRemove,
  children,
}: StayCardProps): ReactNode {
  const name = hotel?.name ?? 'Hotel';
  return (
    <Card>
      <Row gap={0}>
        <Touchable
          aria-label={`${nightsLabel}: ${name}. Change`}
          onPress={onChangeHotel}
          style={styles.hotel}
        >
          <HotelThumbnail image={hotel?.image ?? null} />
          <Column grow gap={2}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(nightsLabel, hotel?.location)}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          variant="plain"
          iconColor="textSecondary"
          onPress={onRemove}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hotel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 12,
  },
});
