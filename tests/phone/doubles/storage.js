// AsyncStorage's own mock, with the limits of the SQLite database that holds it on Android.
import mockStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import sum from 'lodash/sum';
import { device, platform } from './files/device';

// The default of android/config.gradle.
const DATABASE_BYTES = 6 * 1024 * 1024;

// A larger row can be written, but not read back.
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

const bytesOf = (row) => Buffer.byteLength(row.join(''));

// setItem and getItem go through these two.
const { multiSet, multiGet } = mockStorage;

mockStorage.multiSet = async (rows) => {
    if (platform() === 'android') {
        const after = { ...mockStorage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(rows) };
        if (sum(Object.entries(after).map(bytesOf)) > DATABASE_BYTES) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
    }
    await multiSet(rows);
    device.onDiskChange();
};

mockStorage.multiGet = async (keys) => {
    const rows = await multiGet(keys);
    if (platform() === 'android' && rows.some((row) => bytesOf(row) > CURSOR_WINDOW_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
    }
    return rows;
};

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);

beforeEach(() => mockStorage.clear());
