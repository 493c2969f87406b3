import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useUnansweredChatCount } from '../../../hooks/queries/useChatCounts';
import { usePendingEnquiryCount } from '../../../hooks/queries/useEnquiryCounts';
import type { TabScreenProps } from '../../../routes/screenProps';
import { SectionTabs } from '../catalogue/SectionTabs';
import { EnquiryList } from '../enquiries/EnquiryList';
import { ChatList } from './ChatList';

function formatTabLabel(name: string, count: number): string {
  return count > 0 ? `${name} ${count}` : name;
}

export function InboxScreen({
  navigation,
  route,
}: TabScreenProps<'Inbox'>): ReactNode {
  const section = route.params?.section ?? 'chats';
  const labels = {
    chats: formatTabLabel('Chats', useUnansweredChatCount()),
    enquiries: formatTabLabel('Enquiries', usePendingEnquiryCount()),
  };
  const addEnquiry = (): void => navigation.navigate('EnquiryEditor');

  return (
    <Screen
      isTab
      header={
        <Header
          title="Inbox"
          actions={
            <IconButton
              icon="add"
              label="New enquiry"
              variant="header"
              onPress={addEnquiry}
            />
          }
        >
          <SectionTabs
            labels={[labels.chats, labels.enquiries]}
            selectedLabel={labels[section]}
            onSelect={(label) =>
              navigation.setParams({
                section: label === labels.chats ? 'chats' : 'enquiries',
              })
            }
          />
        </Header>
      }
    >
      {section === 'chats' ? (
        <ChatList
          onOpen={(userId) => navigation.navigate('StaffChat', { userId })}
        />
      ) : (
        <EnquiryList
          onOpen={(enquiryId) =>
            navigation.navigate('StaffEnquiry', { enquiryId })
          }
          onQuote={(enquiryId) =>
            navigation.navigate('QuotationEditor', { enquiryId })
          }
          onAdd={addEnquiry}
        />
      )}
    </Screen>
  );
}
