import type { Event } from '@everyroll/contract/events';
import type { Inbox, Report } from '@everyroll/contract/inbox';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useMediaActions } from '@/hooks/use-media-actions';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { InboxCard } from './InboxCard';
import { InboxPicture } from './InboxPicture';
import { useInboxActions } from './use-inbox-actions';

export function InboxEntries({ event, inbox }: { event: Event; inbox: Inbox }) {
  const { t } = useTranslation(['inbox', 'common']);
  const styles = useStyles();
  const { decideReview, dismissReport, deleteMessage } = useInboxActions(event.id);
  const { deleteItems } = useMediaActions();

  function getReportProps(report: Report, deleteSubject: () => void) {
    return {
      title: t(`entry.${report.reason}`, { name: report.reporterName }),
      note: report.note,
      approval: { label: t('entry.keep'), onPress: () => dismissReport(report.id) },
      refusal: { label: t('common:actions.delete'), onPress: deleteSubject },
    };
  }

  return (
    <>
      {inbox.mediaReports.map(({ item, ...report }) => (
        <InboxCard
          key={report.id}
          kicker={t('entry.mediaKicker', { name: item.uploaderName })}
          {...getReportProps(report, () => void deleteItems([item]))}
        >
          <InboxPicture item={item} />
        </InboxCard>
      ))}
      {inbox.messageReports.map(({ message, ...report }) => (
        <InboxCard
          key={report.id}
          kicker={t('entry.messageKicker', { name: message.senderName })}
          {...getReportProps(report, () => deleteMessage(message.id))}
        >
          <View style={styles.message}>
            <AppText>{message.text}</AppText>
          </View>
        </InboxCard>
      ))}
      {inbox.reviews.map((item) => (
        <InboxCard
          key={item.id}
          kicker={t('entry.review')}
          title={t('entry.reviewDetails', { name: item.uploaderName })}
          approval={{
            label: t('entry.allow'),
            onPress: () => decideReview({ item, decision: 'allowed' }),
          }}
          refusal={{
            label: t('entry.reject'),
            onPress: () => decideReview({ item, decision: 'rejected' }),
          }}
        >
          <InboxPicture item={item} />
        </InboxCard>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { padding: 16, borderRadius: RADII.banner, backgroundColor: colors.canvas },
}));
