"""The two small U-shaped networks, and their export for src/services/scanner/detect/network.ts."""
import base64

import numpy as np
import torch
from torch import nn
from torch.nn import functional as F

# Channels out, stride, and the earlier layer that the output is doubled in size and added to.
PLANS = {
    "outline": [
        *[(8, 2, None), (16, 2, None), (24, 2, None), (24, 1, None), (40, 2, None), (40, 1, None)],
        *[(64, 2, None), (64, 1, None), (64, 1, None), (40, 1, 5), (40, 1, None), (24, 1, 3), (16, 1, 1), (16, 1, None)],
    ],
    "edge": [(16, 2, None), (16, 1, None), (24, 2, None), (40, 2, None), (40, 1, None), (40, 1, None), (24, 1, 2), (16, 1, 1), (8, 1, None)],
}
INPUTS, OUTPUTS = 4, 8
ONE = 256
KNEES = torch.tensor([64, 24, 24, 6]).view(4, 1, 1)
LUMA_CHROMA = torch.tensor([[0.25, 0.5, 0.25], [1, -1, 0], [0, -1, 1]])


def features(rgb):
    """Brightness, two colour differences and fine detail, each against the image's mean. See features.ts."""
    planes = (LUMA_CHROMA.expand(len(rgb), 3, 3) @ rgb.flatten(2)).view(rgb.shape)
    luma = planes[:, 0]
    padded = F.pad(luma, (1, 1, 1, 1), mode="replicate")
    detail = luma - (padded[:, :-2, 1:-1] + padded[:, 2:, 1:-1] + padded[:, 1:-1, :-2] + padded[:, 1:-1, 2:]) / 4
    values = torch.cat([planes - planes.mean((2, 3), keepdim=True), detail[:, None]], 1)
    return values.div_(values.abs().add_(KNEES)).mul_(3).contiguous(memory_format=torch.channels_last)


class Network(nn.Module):
    def __init__(self, name):
        super().__init__()
        self.plan = PLANS[name]
        widths = [INPUTS] + [channels for channels, _, _ in self.plan]
        self.layers = nn.ModuleList(
            nn.Sequential(nn.Conv2d(inputs, outputs, 3, stride, 1, bias=False), nn.BatchNorm2d(outputs), nn.ReLU(True))
            for inputs, (outputs, stride, _) in zip(widths, self.plan)
        )
        self.head = nn.Conv2d(widths[-1], OUTPUTS, 1)

    def forward(self, rgb):
        """A map of logits at twice the last layer's size, and one logit for the whole image."""
        x, outputs = features(rgb), []
        for layer, (_, _, joins) in zip(self.layers, self.plan):
            x = layer(x)
            if joins is not None:
                x = F.interpolate(x, scale_factor=2) + outputs[joins]
            outputs.append(x)
        x = self.head(x)
        return F.pixel_shuffle(x[:, :4], 2)[:, 0], x[:, 4].mean((1, 2))

    def activity(self):
        """About the share of activations above zero. The app skips the zeros, so fewer is faster."""
        shares = [torch.sigmoid(1.7 * norm.bias / (norm.weight.abs() + 0.01)).mean() for _, norm, _ in self.layers[:-1]]
        return torch.stack(shares).mean()

    def export(self):
        fused = [nn.utils.fuse_conv_bn_eval(conv, norm) for conv, norm, _ in self.eval().layers]
        joins = [join for _, _, join in self.plan]
        return [export_layer(conv, join) for conv, join in zip([*fused, self.head], [*joins, None])]


def export_layer(conv, joins):
    weights = conv.weight.detach().permute(2, 3, 1, 0).numpy()
    scales = np.maximum(np.abs(weights).max((0, 1, 2)), 1e-6) / 127
    return {
        "size": conv.kernel_size[0],
        "stride": conv.stride[0],
        "joins": joins,
        "scales": [float(f"{scale:.4g}") for scale in scales],
        "biases": [round(bias * ONE) for bias in conv.bias.tolist()],
        "weights": base64.b64encode(np.int8(np.round(weights / scales)).tobytes()).decode(),
    }
