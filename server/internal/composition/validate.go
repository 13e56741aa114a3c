package composition

import (
	"fmt"

	"stickwise/server/internal/api"
)

var stepsPerBar = map[api.TimeSignature]map[api.Resolution]int{
	api.TimeSignatureFourFour:  {api.ResolutionEighth: 8, api.ResolutionSixteenth: 16, api.ResolutionTriplet: 12},
	api.TimeSignatureThreeFour: {api.ResolutionEighth: 6, api.ResolutionSixteenth: 12, api.ResolutionTriplet: 9},
	api.TimeSignatureSixEight:  {api.ResolutionEighth: 6, api.ResolutionSixteenth: 12},
}

// validateGrid checks the rules between fields, which the OpenAPI schema cannot express.
func validateGrid(composition api.Composition) error {
	barStepCount, ok := stepsPerBar[composition.TimeSig][composition.Resolution]
	if !ok {
		return api.NewFieldError("composition.resolution",
			fmt.Sprintf("%s is unavailable in %s", composition.Resolution, composition.TimeSig))
	}
	stepCount := composition.Bars * barStepCount

	isOccupied := make(map[api.Cell]bool, len(composition.Cells))
	for index, cell := range composition.Cells {
		if cell.Step >= stepCount {
			return api.NewFieldError(fmt.Sprintf("composition.cells.%d.step", index),
				fmt.Sprintf("step %d is outside a grid of %d steps", cell.Step, stepCount))
		}
		position := api.Cell{Step: cell.Step, Voice: cell.Voice}
		if isOccupied[position] {
			return api.NewFieldError(fmt.Sprintf("composition.cells.%d", index),
				fmt.Sprintf("step %d has more than one %s cell", cell.Step, cell.Voice))
		}
		isOccupied[position] = true
	}
	return nil
}
