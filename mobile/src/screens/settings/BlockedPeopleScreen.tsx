import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useBlocks } from '@/hooks/use-blocks';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('inbox', { keyPrefix: 'blocks' });
  const { query, unblockUser } = useBlocks();
  return (
    <QueryScreen title={t('title')} subtitle={t('subtitle')} query={query}>
      {(users) =>
        users.length === 0 ? (
          <EmptyState
            icon="account-check-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        ) : (
          <View>
            {users.map((user) => (
              <ListRow
                key={user.id}
                title={user.displayName}
                leading={<Avatar user={user} />}
                trailing={
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('unblock')}
                    accessibilityLabel={t('unblockLabel', { name: user.displayName })}
                    onPress={() => unblockUser(user.id)}
                  />
                }
              />
            ))}
          </View>
        )
      }
    </QueryScreen>
  );
}
