import { timerChunk } from '@/components/shell/chunks';

export default timerChunk.screen('TimerScreen');
