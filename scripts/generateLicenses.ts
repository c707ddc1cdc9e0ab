/** Writes assets/licenses.json: the license text of each production dependency of the app. */
import { getProjectLicenses } from 'generate-license-file';
import { writeFileSync } from 'node:fs';

async function generateLicenses(): Promise<void> {
  const licenses = await getProjectLicenses('package.json', { omitVersions: true });
  const textIndexByName = new Map(
    licenses.flatMap(({ dependencies }, textIndex) =>
      dependencies.map((name) => [name, textIndex]),
    ),
  );
  const packages = [...textIndexByName]
    .map(([name, textIndex]) => ({ name, textIndex }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const texts = licenses.map(({ content, notices }) => [content, ...notices].join('\n\n').trim());
  writeFileSync('assets/licenses.json', `${JSON.stringify({ packages, texts })}\n`);
}

void generateLicenses();
