// Node 20 does not apply the main thread's module hooks to worker threads.
import { register } from 'tsx/esm/api';

register();
