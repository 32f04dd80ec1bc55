import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { formatDay } from '../../rules/format';
import { DATE_ORDERS, type DateOrder, type UnclearDate } from '../../rules/transfer/dates';

interface Props {
  question: UnclearDate;
  onAnswer(order: DateOrder): void;
  onCancel(): void;
}

const ORDERS = { dayFirst: 'The day comes first', monthFirst: 'The month comes first' };

export function DateQuestion({ question, onAnswer, onCancel }: Props) {
  return (
    <Screen
      title="Which date is it?"
      subtitle="One answer settles the whole file. Nothing has been changed."
      footer={<Button label="Cancel" kind="text" onPress={onCancel} />}
    >
      <Banner message={question.message} />
      <RowGroup>
        {DATE_ORDERS.map((order) => (
          <ListRow
            key={order}
            icon="calendar-outline"
            title={formatDay(question.readings[order], 'long')}
            detail={ORDERS[order]}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
