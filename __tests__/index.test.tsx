import { setUpPhone } from '../test/native/setUpPhone';
import { render, screen } from '@testing-library/react-native';
import { importFiles, openTrace } from '../test/libraryActions';
import { expoDouble } from '../test/native/libraryDoubles';
import { phone } from '../test/native/phone';
import { pressButton } from '../test/renderApp';
import { buildAbifBytes } from '../test/traceBuilders';

const CALLS = 'GATTACAGGCTTACCGATAGCTAGGATCCATGCAAGTC';

setUpPhone('ios');

test('the phone entry imports a trace and exports its FASTA', async () => {
  // The entry creates the services when it is evaluated, so it is loaded after the phone is set up.
  require('../index');
  const [RootComponent] = expoDouble.registerRootComponent.mock.lastCall;
  await render(<RootComponent />);

  await importFiles(phone, [{ name: 'insert_F.ab1', bytes: buildAbifBytes({ calls: CALLS }) }]);
  await openTrace('insert_F');
  await pressButton('Export');
  await pressButton(/^FASTA/);

  await screen.findByText('FASTA exported');
  expect(phone.sharedFiles).toEqual([
    { name: 'insert_F.fasta', type: 'text/plain', text: expect.stringContaining(`\n${CALLS}\n`) },
  ]);
});
