import { Icon } from "./Icon";
import { Row } from "./Layout";

export function Stars({ count, size = 15 }: { count: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={`${count} of 3 stars`}>
      {[1, 2, 3].map((starNumber) => (
        <Icon
          key={starNumber}
          name="star"
          size={size}
          color={starNumber <= count ? "brass" : "starEmpty"}
        />
      ))}
    </Row>
  );
}
