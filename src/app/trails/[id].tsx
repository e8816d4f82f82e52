export { TrailScreen as default } from '@/features/trail/trail-screen';
