import { shareFile } from '@/lib/device/sharing/shareFile';
import { readCollege } from '@/stores/catalogue';
import { currentTime } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

/** Hands the user these dated plans as a file that a calendar app opens. */
export async function addToCalendar(plans) {
  try {
    // Its libraries are large, so launch does without them.
    const { plansAsCalendar } = await import('@/lib/calendar/plansAsCalendar');
    const stops = await Promise.all(
      plans.map(async (plan) => ({
        plan,
        college: await readCollege(plan.collegeId),
      }))
    );
    const name = plans.length > 1 ? 'college-trip' : 'college-visit';
    await shareFile(
      `${name}-${plans[0].plannedDate}.ics`,
      plansAsCalendar(stops, currentTime()),
      'text/calendar'
    );
  } catch (error) {
    console.warn(error);
    showToast('The calendar file couldn’t be made. Try again with a signal.');
  }
}
