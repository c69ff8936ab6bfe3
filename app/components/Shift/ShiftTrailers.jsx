import useShiftTrailers from '../../hooks/shifts/useShiftTrailers';
import { AppText, Button, Panel, Row, Stack } from '../common';
import TrailerSheet from '../VehiclePicker/TrailerSheet';

function TrailerLine({ registration, detail, children }) {
  return (
    <Row wrap spread>
      <Stack grow gap="xs" style={{ flexBasis: 96 }}>
        <AppText variant="heading">{registration}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
      </Stack>
      <Row wrap>{children}</Row>
    </Row>
  );
}

/** A running shift's trailers, to drop, swap and add. Nothing in a fleet that has none. */
export default function ShiftTrailers({ shift }) {
  const trailers = useShiftTrailers(shift);
  const { attached, refused, others, choosing } = trailers;
  if (attached.length + others.length === 0) return null;
  const action = (label, { registration }, onPress, props) => (
    <Button small kind="outline" label={label} aria-label={`${label} ${registration}`} onPress={onPress} {...props} />
  );
  return (
    <>
      <Panel
        icon="truck-trailer"
        title="Trailers"
        subtitle={attached.length === 0 && 'None attached'}
        action={
          trailers.canAdd && (
            <Button
              small
              kind="tinted"
              icon="add"
              label="Add"
              aria-label="Add trailer"
              onPress={() => trailers.choose()}
            />
          )
        }
      >
        {attached.map((trailer) => (
          <TrailerLine key={trailer.prestart_id} registration={trailer.registration} detail={trailer.vehicle_name}>
            {others.length > 0 && action('Swap', trailer, () => trailers.choose(trailer))}
            {action('Drop', trailer, () => trailers.drop(trailer))}
          </TrailerLine>
        ))}
        {refused.map((check) => (
          <TrailerLine
            key={check.id}
            registration={check.registration}
            detail={`Checked, not attached. ${check.reason ?? ''}`}
          >
            {action('Attach', check, () => trailers.attachAgain(check), { busy: check.starting })}
          </TrailerLine>
        ))}
      </Panel>
      {choosing && (
        <TrailerSheet
          title={choosing.replaces ? `Swap ${choosing.replaces.registration} for` : 'Add a trailer'}
          subtitle="You check only the new trailer."
          choices={others}
          onChoose={trailers.check}
          onClose={trailers.stopChoosing}
        />
      )}
    </>
  );
}
