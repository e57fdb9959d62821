export { TimerFormScreen as default } from '@/features/timer/screens/TimerFormScreen';
