import { describe, expect, it, vi } from 'vitest';
import { buildJobData } from '../../../../test/fixtures/alarmFixtures';
import { updateJob } from './jobActions';

describe('updateJob on a job that has no date yet', () => {
  const jobData = buildJobData([], { hasPlaceholderDate: true });

  async function getWrittenFields(changes) {
    const write = vi.fn();
    await updateJob({ write }, jobData, changes);
    return write.mock.lastCall[1][0].fields;
  }

  it('clears the flag when the chosen date equals the placeholder', async () => {
    const { startDate, endDate } = jobData.job;
    expect(await getWrittenFields({ startDate, endDate })).toEqual({
      startDate,
      endDate,
      hasPlaceholderDate: false,
    });
  });

  it('keeps the flag when only the title changes', async () => {
    expect(await getWrittenFields({ title: 'Gala' })).toEqual({ title: 'Gala' });
  });
});
