import * as fc from 'fast-check';
import './reactWarnings';
import './worklets/check';
import './doubles/device';
import './doubles/storage';
import './doubles/files';
import './doubles/faceDetection';

fc.configureGlobal({ seed: 20270106 });
