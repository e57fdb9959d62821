export { TimerScreen as default } from '@/features/timer/screens/TimerScreen';
