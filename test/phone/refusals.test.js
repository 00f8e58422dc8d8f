import { render, screen } from '@testing-library/react-native';
import { Button } from '../../src/components/Button';
import { Field } from '../../src/components/Field';
import { Notice } from '../../src/components/Notice';
import { Refusal } from '../../src/domain/records/refusal';
import { useAction } from '../../src/hooks/useAction';
import { ServicesContext } from '../../src/hooks/useServices';
import { pressButton } from './support/screen';

function NameForm({ problems }) {
  const action = useAction();
  const save = () => Promise.reject(new Refusal(problems));
  return (
    <>
      <Field label="Name" error={action.errorAt('name')} />
      <Notice kind="error" message={action.error} />
      <Button label="Save" onPress={() => action.run(save)} />
    </>
  );
}

async function saveWithProblems(problems) {
  render(
    <ServicesContext value={{}}>
      <NameForm problems={problems} />
    </ServicesContext>,
  );
  await pressButton('Save');
}

test('a refusal of a field that the form does not show becomes the form error', async () => {
  await saveWithProblems({ categoryId: 'categoryNeeded' });
  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
});

test('a refusal shown beside its field is not repeated as the form error', async () => {
  await saveWithProblems({ name: 'nameEmpty', categoryId: 'categoryNeeded' });
  await screen.findByText('Choose a category.');
  expect(screen.getAllByText('Enter a name.')).toHaveLength(1);
});
