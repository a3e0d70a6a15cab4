// Generated from server/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const limits = {
  "Query": {
    "maxLength": 100
  },
  "Latitude": {
    "minimum": -90,
    "maximum": 90
  },
  "Longitude": {
    "minimum": -180,
    "maximum": 180
  },
  "Price": {
    "minimum": 0,
    "maximum": 1000000000,
    "isInteger": true
  },
  "StreetTileCoverage": {
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "Email": {
    "minLength": 3,
    "maxLength": 254
  },
  "SignInCodeRequest": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    }
  },
  "SignInCodeVerification": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    },
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "AppleSignIn": {
    "identityToken": {
      "minLength": 1,
      "maxLength": 8192
    },
    "nonce": {
      "minLength": 1,
      "maxLength": 200
    },
    "authorizationCode": {
      "maxLength": 1024
    }
  },
  "GoogleSignIn": {
    "identityToken": {
      "minLength": 1,
      "maxLength": 8192
    }
  },
  "VehicleDimensions": {
    "heightM": {
      "minimum": 1,
      "maximum": 5
    },
    "widthM": {
      "minimum": 1,
      "maximum": 3.5
    },
    "lengthM": {
      "minimum": 2,
      "maximum": 20
    },
    "weightT": {
      "minimum": 0.5,
      "maximum": 40
    }
  },
  "AccountPatch": {
    "displayName": {
      "minLength": 2,
      "maxLength": 40
    },
    "avatarKey": {
      "maxLength": 64
    },
    "bio": {
      "maxLength": 300
    }
  },
  "BuildPatch": {
    "title": {
      "minLength": 3,
      "maxLength": 100
    },
    "body": {
      "maxLength": 5000
    },
    "photoKeys": {
      "minItems": 1,
      "maxItems": 10
    }
  },
  "BuildInput": {
    "title": {
      "minLength": 3,
      "maxLength": 100
    },
    "body": {
      "maxLength": 5000
    },
    "photoKeys": {
      "minItems": 1,
      "maxItems": 10
    }
  },
  "AnswerPatch": {
    "body": {
      "minLength": 1,
      "maxLength": 3000
    }
  },
  "AnswerInput": {
    "body": {
      "minLength": 1,
      "maxLength": 3000
    }
  },
  "EventSummary": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Event": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "EventPatch": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "keywords": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 40
      }
    },
    "venue": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "url": {
      "maxLength": 500
    },
    "description": {
      "maxLength": 5000
    }
  },
  "EventInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "keywords": {
      "maxItems": 10,
      "items": {
        "minLength": 1,
        "maxLength": 40
      }
    },
    "venue": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "url": {
      "maxLength": 500
    },
    "description": {
      "maxLength": 5000
    }
  },
  "PlaceSummary": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Place": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "PlacePatch": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "description": {
      "maxLength": 5000
    },
    "amenities": {
      "maxItems": 7
    },
    "photoKeys": {
      "maxItems": 10
    },
    "priceText": {
      "maxLength": 100
    },
    "maxHeightM": {
      "minimum": 1,
      "maximum": 10
    },
    "maxWidthM": {
      "minimum": 1,
      "maximum": 10
    },
    "maxLengthM": {
      "minimum": 2,
      "maximum": 50
    },
    "maxWeightT": {
      "minimum": 0.5,
      "maximum": 100
    },
    "maxStayHours": {
      "minimum": 1,
      "maximum": 8760,
      "isInteger": true
    },
    "url": {
      "maxLength": 500
    }
  },
  "PlaceInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "description": {
      "maxLength": 5000
    },
    "amenities": {
      "maxItems": 7
    },
    "photoKeys": {
      "maxItems": 10
    },
    "priceText": {
      "maxLength": 100
    },
    "maxHeightM": {
      "minimum": 1,
      "maximum": 10
    },
    "maxWidthM": {
      "minimum": 1,
      "maximum": 10
    },
    "maxLengthM": {
      "minimum": 2,
      "maximum": 50
    },
    "maxWeightT": {
      "minimum": 0.5,
      "maximum": 100
    },
    "maxStayHours": {
      "minimum": 1,
      "maximum": 8760,
      "isInteger": true
    },
    "url": {
      "maxLength": 500
    }
  },
  "PlaceCluster": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ReviewInput": {
    "rating": {
      "minimum": 1,
      "maximum": 5,
      "isInteger": true
    },
    "body": {
      "maxLength": 2000
    }
  },
  "Location": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Stop": {
    "order": {
      "minimum": 0,
      "maximum": 25,
      "isInteger": true
    },
    "label": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Position": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Geometry": {
    "maxItems": 8000,
    "items": {
      "minItems": 2,
      "maxItems": 2,
      "items": {
        "minimum": -180,
        "maximum": 180
      }
    }
  },
  "RouteLeg": {
    "distanceM": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "durationS": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "endIndex": {
      "minimum": 0,
      "maximum": 8000,
      "isInteger": true
    }
  },
  "RouteRequest": {
    "stops": {
      "minItems": 2,
      "maxItems": 25
    }
  },
  "Route": {
    "distanceM": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "durationS": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "geometry": {
      "maxItems": 8000,
      "items": {
        "minItems": 2,
        "maxItems": 2,
        "items": {
          "minimum": -180,
          "maximum": 180
        }
      }
    },
    "legs": {
      "maxItems": 24
    }
  },
  "TripVersion": {
    "minimum": 0,
    "maximum": 1000000000,
    "isInteger": true
  },
  "TripInput": {
    "distanceM": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "durationS": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "geometry": {
      "maxItems": 8000,
      "items": {
        "minItems": 2,
        "maxItems": 2,
        "items": {
          "minimum": -180,
          "maximum": 180
        }
      }
    },
    "legs": {
      "maxItems": 24
    },
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops": {
      "minItems": 2,
      "maxItems": 25
    },
    "version": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    }
  },
  "Trip": {
    "distanceM": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "durationS": {
      "minimum": 0,
      "maximum": 1000000000
    },
    "geometry": {
      "maxItems": 8000,
      "items": {
        "minItems": 2,
        "maxItems": 2,
        "items": {
          "minimum": -180,
          "maximum": 180
        }
      }
    },
    "legs": {
      "maxItems": 24
    },
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "stops": {
      "minItems": 2,
      "maxItems": 25
    },
    "version": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    }
  },
  "ListingSummary": {
    "price": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    }
  },
  "Listing": {
    "price": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ListingInput": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "description": {
      "maxLength": 5000
    },
    "price": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    },
    "city": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "photoKeys": {
      "minItems": 1,
      "maxItems": 12
    },
    "year": {
      "minimum": 1900,
      "maximum": 2100,
      "isInteger": true
    },
    "mileageKm": {
      "minimum": 0,
      "maximum": 5000000,
      "isInteger": true
    },
    "seatCount": {
      "minimum": 0,
      "maximum": 20,
      "isInteger": true
    },
    "berthCount": {
      "minimum": 0,
      "maximum": 20,
      "isInteger": true
    }
  },
  "ListingPatch": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "description": {
      "maxLength": 5000
    },
    "price": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    },
    "city": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "photoKeys": {
      "minItems": 1,
      "maxItems": 12
    },
    "year": {
      "minimum": 1900,
      "maximum": 2100,
      "isInteger": true
    },
    "mileageKm": {
      "minimum": 0,
      "maximum": 5000000,
      "isInteger": true
    },
    "seatCount": {
      "minimum": 0,
      "maximum": 20,
      "isInteger": true
    },
    "berthCount": {
      "minimum": 0,
      "maximum": 20,
      "isInteger": true
    }
  },
  "ListingLimits": {
    "priceCap": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    }
  },
  "ConversationReadInput": {
    "sequence": {
      "minimum": 0,
      "maximum": 1000000000,
      "isInteger": true
    }
  },
  "Message": {
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "ClientId": {
    "minLength": 1,
    "maxLength": 64
  },
  "MessageInput": {
    "body": {
      "minLength": 1,
      "maxLength": 2000
    },
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "MessageAck": {
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "FrameError": {
    "clientId": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "ReportInput": {
    "note": {
      "maxLength": 2000
    }
  },
  "ModerationActionInput": {
    "reason": {
      "maxLength": 500
    },
    "revision": {
      "maxLength": 64
    }
  }
} as const;
