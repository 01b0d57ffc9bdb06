/** Returns one message per problem. A check that throws has failed too. */
type Check = () => string[];

function collectProblems(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

/** Runs every check, also after a failure, and returns whether all of them passed. */
export function runChecks(checks: Record<string, Check>, log: (line: string) => void): boolean {
  let havePassed = true;
  for (const [name, check] of Object.entries(checks)) {
    const problems = collectProblems(check);
    log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    problems.forEach(problem => log(`  ${problem}`));
    havePassed &&= problems.length === 0;
  }
  return havePassed;
}
