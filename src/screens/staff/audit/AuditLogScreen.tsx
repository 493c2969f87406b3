import { useState, type ReactNode } from 'react';
import {
  api,
  type AuditKind,
  type AuditLogEntry,
} from '../../../services/api/generatedApi';
import { ChipScroller, Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { ScreenProps } from '../../../routes/screenProps';
import { AuditEntryCard } from './AuditEntryCard';
import { AuditEntrySheet } from './AuditEntrySheet';
import { AUDIT_KINDS } from './auditKinds';
import { Person, PersonSheet } from './PersonSheet';
import { getRecordLink } from './recordLinks';

const KINDS = Object.keys(AUDIT_KINDS) as AuditKind[];

export function AuditLogScreen({
  navigation,
}: ScreenProps<'AuditLog'>): ReactNode {
  const [kind, setKind] = useState<AuditKind>();
  const [person, setPerson] = useState<Person>();
  const [isPersonSheetOpen, setIsPersonSheetOpen] = useState(false);
  const [openEntry, setOpenEntry] = useState<AuditLogEntry>();
  const query = usePagedQuery(api.endpoints.listAuditEvents, {
    kind,
    actorId: person?.id,
  });

  function clearFilters(): void {
    setKind(undefined);
    setPerson(undefined);
  }

  const header = (
    <Header
      title="Audit log"
      subtitle={person ? `By ${person.name}` : 'By everyone'}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={person ? 'person' : 'people-outline'}
          label="Filter by person"
          variant="header"
          onPress={() => setIsPersonSheetOpen(true)}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        itemHeight={140}
        header={
          <ChipScroller>
            <Chip
              label="All"
              selected={!kind}
              onPress={() => setKind(undefined)}
            />
            {KINDS.map((option) => (
              <Chip
                key={option}
                label={AUDIT_KINDS[option].label}
                selected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipScroller>
        }
        renderItem={(entry) => (
          <AuditEntryCard entry={entry} onPress={() => setOpenEntry(entry)} />
        )}
        empty={
          kind || person ? (
            <EmptyState
              icon="funnel"
              tone="neutral"
              title="No changes match"
              message="Try another person or another kind of change."
              action={{ label: 'Show all changes', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="time"
              title="No changes yet"
              message="Whatever you or your staff change appears here, with who did it and when."
            />
          )
        }
      />
      {isPersonSheetOpen && (
        <PersonSheet
          selectedId={person?.id}
          onSelect={setPerson}
          onClose={() => setIsPersonSheetOpen(false)}
        />
      )}
      {openEntry && (
        <AuditEntrySheet
          entry={openEntry}
          link={getRecordLink(navigation, openEntry)}
          onSelectPerson={setPerson}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </Screen>
  );
}
