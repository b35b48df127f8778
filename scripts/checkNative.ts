/** The checks of the phone projects that need no platform SDK. None of them compiles the code. */
import { checkAndroidResources } from './checkNative/checkAndroidResources';
import { checkAutolinking } from './checkNative/checkAutolinking';
import { checkCodegen } from './checkNative/checkCodegen';
import { checkMarkup } from './checkNative/checkMarkup';
import { checkPayloadFields } from './checkNative/checkPayloadFields';
import { checkSyntax } from './checkNative/checkSyntax';
import { checkXcodeProject } from './checkNative/checkXcodeProject';

/** Each check returns its problems. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  'Swift, Kotlin and Podfile syntax': checkSyntax,
  'XML, property list and JSON syntax': checkMarkup,
  'Xcode project': checkXcodeProject,
  'Android resources': checkAndroidResources,
  'Countdown payload': checkPayloadFields,
  Codegen: checkCodegen,
  Autolinking: checkAutolinking,
};

async function runChecks(): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const problems = await runCheck();
    console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${name}`);
    for (const problem of problems) {
      console.log(`      ${problem}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
