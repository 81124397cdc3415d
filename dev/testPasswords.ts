export const TEST_PASSWORD = '123456';
export const WRONG_PASSWORD = '654321';
