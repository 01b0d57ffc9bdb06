import {checkCodegen} from './codegen';
import {withTestProject} from './testProject';

it('throws for a module specification that codegen cannot translate', () => {
  const files = {
    'package.json': JSON.stringify({
      name: 'project',
      codegenConfig: {name: 'CameraSpec', type: 'modules', jsSrcsDir: 'src'},
    }),
    'src/NativeCamera.ts': `
      import {TurboModuleRegistry, type TurboModule} from 'react-native';
      export interface Spec extends TurboModule { capture(): UnknownPhoto; }
      export default TurboModuleRegistry.getEnforcing<Spec>('Camera');`,
  };

  expect(() =>
    withTestProject(files, directory => checkCodegen(directory, `${directory}/output`)),
  ).toThrow(/UnknownPhoto/);
});
