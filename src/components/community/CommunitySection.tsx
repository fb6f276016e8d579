import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { reportText } from '@tea/core/text/messages/reports';
import { submissionText } from '@tea/core/text/messages/submissions';
import { tabText } from '@tea/core/text/messages/tabs';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const FOR_MEMBERS = [
  { screen: 'my-submissions', title: submissionText.mine, icon: Inbox },
  { screen: 'my-reports', title: reportText.mine, icon: Flag },
  { screen: 'blocked', title: reportText.blockedList, icon: Ban },
];

const FOR_MODERATORS = [
  ...FOR_MEMBERS,
  { screen: 'moderation', title: submissionText.moderation, icon: ShieldCheck },
];

export function CommunitySection() {
  const t = useText();
  const account = useAccount();
  if (!account) return null;
  return (
    <Section title={t(tabText.community)}>
      <Card flush>
        {(account.isModerator ? FOR_MODERATORS : FOR_MEMBERS).map(({ screen, title, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(title)}
            testID={`open-${screen}`}
            onPress={() => router.push(`/${screen}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
