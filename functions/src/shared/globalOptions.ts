import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ maxInstances: 10 });
