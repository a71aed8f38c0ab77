import vcpkgManifest from '../../../engine/vcpkg.json';
import packageJson from '../../../package.json';
import { LICENSED_COMPONENTS } from '../licenses';

/** The vcpkg ports that the list knows by another name. */
const PORT_NAMES = { libsrt: 'srt', 'nlohmann-json': 'json for modern c++' };
const listedNames = LICENSED_COMPONENTS.map(({ name }) => name.toLowerCase());

it('lists every production dependency', () => {
  const dependencyNames = Object.keys(packageJson.dependencies);
  expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});

it('lists every library of the engine', () => {
  const libraryNames = vcpkgManifest.dependencies
    .map((dependency) => dependency.name ?? dependency)
    .map((portName) => PORT_NAMES[portName] ?? portName);
  expect(libraryNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});
