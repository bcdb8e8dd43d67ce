/* global jest */
// jest-expo has no mock of this native module. A viewer that is closed reports result code 0.
export const startActivityAsync = jest.fn(async () => ({ resultCode: 0 }));
