import {
  formatAge,
  getMemberName,
  MINUTE_MS,
  type CrewMember,
  type CrewStatus,
} from '@cuelight/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/crew/Avatar';
import { useNow } from '../../hooks/useNow';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

interface MemberRowProps {
  member: CrewMember;
  detail?: string;
  trailing?: ReactElement;
}

export function MemberRow({ member, detail, trailing }: MemberRowProps): ReactElement {
  const name = getMemberName(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[member.profession, detail].filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  );
}

function describeStatus({ hasLatestTimes, syncedAt }: CrewStatus, now: number): string {
  if (hasLatestTimes) return 'Has the latest times';
  return syncedAt === null
    ? 'Hasn’t synced yet'
    : `Has old times, from ${formatAge(now - syncedAt)}`;
}

/** Who joined, and whether each one's phone has the latest times. */
export function CrewList({ statuses }: { statuses: CrewStatus[] }): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <ListGroup>
      {statuses.length === 0 && (
        <ListRow
          icon={UserPlus}
          tone="neutral"
          title="Nobody has joined yet"
          subtitle="Send the link, and your crew appear here as they join."
        />
      )}
      {statuses.map((status) => (
        <MemberRow
          key={status.member.id}
          member={status.member}
          detail={describeStatus(status, now)}
          trailing={
            status.hasLatestTimes ? (
              <Icon source={CircleCheck} color="primary" />
            ) : (
              <Icon source={ClockAlert} color="warning" />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
