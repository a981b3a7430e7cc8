export { LinkDeviceScreen as default } from '@/components/sync/LinkDeviceScreen';
