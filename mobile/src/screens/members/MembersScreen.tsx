import type { Event } from '@everyroll/contract/events';
import type { Member } from '@everyroll/contract/memberships';
import { ROLES } from '@everyroll/contract/rules/roles';
import { deburr, orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventLoader } from '@/components/events/EventLoader';
import { InviteSheet } from '@/components/events/InviteSheet';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useMembers } from '@/hooks/use-events';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { ScreenProps } from '@/navigation/root-stack';
import { matchesQuery } from '@/services/events/text-search';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

function sortMembers(members: Member[]): Member[] {
  return orderBy(
    members,
    [({ role }) => ROLES.indexOf(role), ({ displayName }) => deburr(displayName).toLowerCase()],
    ['desc', 'asc'],
  );
}

function MemberList({ event }: { event: Event }) {
  const { t } = useTranslation(['members', 'events']);
  const insets = useSafeAreaInsets();
  const query = useMembers(event.id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [openSheet, setOpenSheet] = useState<'member' | 'invite' | null>(null);
  const members = query.data ?? [];
  const memberCount = query.data?.length ?? event.memberCount;
  const closeSheet = () => setOpenSheet(null);

  function selectMember(member: Member) {
    Keyboard.dismiss();
    setSelectedMember(member);
    setOpenSheet('member');
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <PageTitle
        title={t('title')}
        subtitle={t('summary', { count: memberCount, title: event.title })}
      />
      {query.data && <OfflineBanner />}
      {(memberCount >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
        <SearchBox label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader>
          <Button
            isCompact
            icon="account-plus-outline"
            label={t('events:home.invite')}
            onPress={() => setOpenSheet('invite')}
          />
        </BackHeader>
      }
    >
      <FlatList
        {...pullToRefresh}
        data={sortMembers(members.filter((member) => matchesQuery(member.displayName, searchText)))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + 24 }]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => <AppText color="textSecondary">{t('noResults')}</AppText>}
          </QueryView>
        }
        ListFooterComponent={
          members.length === 1 ? (
            <EmptyState
              icon="account-group-outline"
              title={t('aloneTitle')}
              message={t('aloneMessage')}
            />
          ) : null
        }
        ListFooterComponentStyle={styles.listFooter}
        renderItem={({ item }) => <MemberRow member={item} onPress={() => selectMember(item)} />}
      />
      <MemberMenu
        event={event}
        member={selectedMember}
        isVisible={openSheet === 'member'}
        onDismiss={closeSheet}
      />
      <InviteSheet event={event} isVisible={openSheet === 'invite'} onDismiss={closeSheet} />
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <MemberList event={event} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  list: { ...READABLE_COLUMN, flexGrow: 1, paddingHorizontal: SIZES.margin },
  listHeader: { paddingVertical: 12, gap: 16 },
  listFooter: { flexGrow: 1 },
});
