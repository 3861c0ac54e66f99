export { TracksScreen as default } from '@/components/tracks/TracksScreen';
