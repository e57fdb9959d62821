export { TimesheetScreen as default } from '@/features/timesheet/screens/TimesheetScreen';
