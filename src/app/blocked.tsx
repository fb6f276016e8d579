import { laterChunk } from '@/components/shell/chunks';

export default laterChunk.screen('BlockedScreen');
