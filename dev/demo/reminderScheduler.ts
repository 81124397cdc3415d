// The system's scheduler holds the real journal's reminders, so the demo's stay in memory.
export { default } from '@/dev/fakes/reminderScheduler';
