import { rmSync } from 'node:fs';
import { getOutputPath } from './project';

export default function removeOutputDirectory() {
  rmSync(getOutputPath(), { recursive: true });
}
