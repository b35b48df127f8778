import type { AlarmStyle } from '@cuelight/domain';
import { buildPreferencesPatch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';

export function setAlarmStyle(session: SessionContext, alarmStyle: AlarmStyle): Promise<void> {
  return session.write('Your alarm sound', [buildPreferencesPatch(session.uid, { alarmStyle })]);
}
