import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { QueryView } from '../../components/feedback/QueryView';
import { RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useQuery } from '../../hooks/useQuery';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/generatedApi';

export function TravelPackageScreen({
  navigation,
  route,
}: ScreenProps<'Package'>): ReactNode {
  const { packageId } = route.params;
  const query = useQuery(api.endpoints.getPackage, { id: packageId });
  const runSignedIn = useSignInGate();
  return (
    <Screen
      header={
        <Header
          title={query.data?.title ?? 'Trip'}
          onBack={navigation.goBack}
        />
      }
      footer={
        query.data && (
          <Button
            label="Book"
            needsNetwork
            onPress={() =>
              runSignedIn(() =>
                navigation.navigate('BookingForm', { packageId }),
              )
            }
          />
        )
      }
    >
      <QueryView query={query} skeletonHeights={[80, 240]}>
        {({ summary, itinerary }) => (
          <ScrollBody>
            <Text>{summary}</Text>
            <RowGroup>
              {itinerary.map(({ day, title, text }) => (
                <ListRow
                  key={day}
                  title={title || `Day ${day}`}
                  subtitle={text}
                />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
