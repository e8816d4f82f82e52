export { SharedTrailScreen as default } from '@/features/shared-trail/shared-trail-screen';
