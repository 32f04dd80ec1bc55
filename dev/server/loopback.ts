/** The dev routes give away codes and plans, so nothing here listens beyond this machine. */
export const LOOPBACK = '127.0.0.1';
