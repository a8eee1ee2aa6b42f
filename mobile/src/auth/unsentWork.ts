type Check = () => Promise<boolean>;

const checks = new Set<Check>();

/** For a feature that holds work on the device. `check` tries to send it, and says if any is left. */
export function watchUnsentWork(check: Check): void {
  checks.add(check);
}

/** Whether signing out now would lose something. */
export async function hasUnsentWork(): Promise<boolean> {
  return (await Promise.all([...checks].map((check) => check()))).includes(true);
}
