export { ProfileEditor as default } from '@/components/settings/ProfileEditor';
