export { TaskFormScreen as default } from '@/features/tasks/screens/TaskFormScreen';
