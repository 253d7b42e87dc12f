import {
  formatDueTime,
  type DueStatus,
  type PlannedVisit,
} from '../../../domain/planning/visitPlan';
import { StatusPill, type StatusPillProps } from '../../../shared/components/basic/StatusPill';

const APPEARANCES: Record<DueStatus, Omit<StatusPillProps, 'label'>> = {
  overdue: { tone: 'error', icon: 'alert-outline' },
  today: { tone: 'warning', icon: 'clock-outline' },
  thisWeek: { tone: 'accent', icon: 'calendar-outline' },
  later: { tone: 'neutral', icon: 'calendar-outline' },
  unscheduled: { tone: 'neutral', icon: 'help-circle-outline' },
};

export function DuePill({ visit }: { visit: PlannedVisit }) {
  return <StatusPill label={formatDueTime(visit)} {...APPEARANCES[visit.status]} />;
}
