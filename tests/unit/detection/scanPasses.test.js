import * as fc from 'fast-check';
import detector from '../../../src/api/detector';
import scanPasses from '../../../src/photo/detection/scanPasses';

jest.mock('../../../src/api/detector', () => ({ __esModule: true, default: {} }));

const wishes = fc.array(fc.option(fc.nat(2), { nil: undefined, freq: 2 }), { maxLength: 20 });

test('every pass runs once, in the lane that it asks for, however few lanes there are', () =>
    fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 3 }), wishes, async (lanes, wished) => {
            const ranIn = wished.map(() => []);
            detector.lanes = lanes;
            detector.scan = async (_, { index }, lane) => {
                ranIn[index].push(lane);
                return [];
            };
            await scanPasses(
                {},
                {},
                wished.map((lane, index) => ({ lane, index })),
            );

            expect(ranIn).toEqual(wished.map((lane) => [lane < lanes ? lane : expect.any(Number)]));
            expect(ranIn.flat().filter((lane) => lane >= lanes)).toEqual([]);
        }),
    ));
