import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import type { Standing } from "@/domain/campaigns/standing";
import { useNextStep } from "@/hooks/campaigns/use-next-step";

export function NextStep({ standing }: { standing: Standing }) {
  const text = useNextStep(standing);
  if (!standing.entered && !standing.canEnter) return <Text color="quiet">{text}</Text>;

  const color = standing.entered ? "success" : "accent";
  return (
    <Row gap={6}>
      <Icon name={standing.entered ? "check-circle" : "gift-open"} size={22} color={color} />
      <Text variant="strong" color={color}>
        {text}
      </Text>
    </Row>
  );
}
