export { RecentScreen as default } from '@/features/recent/recent-screen';
