import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { createStyles } from './theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
